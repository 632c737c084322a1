import { PREVIEW_URL, startPreview } from './preview';

void startPreview().then(() => console.log(`Tautline is at ${PREVIEW_URL}`));
