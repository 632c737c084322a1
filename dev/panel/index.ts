import './panel.css';

export { mountPanel } from './mountPanel';
export { showPhoneFrame } from './phoneFrame';
