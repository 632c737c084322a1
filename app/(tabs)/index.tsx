export { AthletesScreen as default } from '@/screens/athletes/AthletesScreen';
