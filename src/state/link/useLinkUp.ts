/** Whether an encoder is connected. */
export function useLinkUp(): boolean {
  return false;
}
