import firebaseJson from '../../firebase.json';

/** The Firebase tools never reach a real service for a project whose id starts with "demo-". */
export const PROJECT_ID = 'demo-tautline';

export const EMULATORS = firebaseJson.emulators;

export const TEST_LOGIN = { email: 'coach@example.com', password: 'tautline-test' };

export function emulatorUrl(name: 'auth' | 'firestore' | 'functions'): string {
  const { host, port } = EMULATORS[name];
  return `http://${host}:${port}`;
}
