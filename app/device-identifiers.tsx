export { IdentifiersScreen as default } from '@/screens/device/IdentifiersScreen';
