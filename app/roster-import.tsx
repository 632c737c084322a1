export { ImportScreen as default } from '@/screens/roster/ImportScreen';
