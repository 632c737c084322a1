import { startEmulators } from '../../dev/firebase/emulators';

export default async function setUp() {
  globalThis.emulators = await startEmulators();
}
