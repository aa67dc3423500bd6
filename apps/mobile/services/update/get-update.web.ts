/** The server that asks for the update also serves it. */
export async function getUpdate(): Promise<void> {
  window.location.reload();
}
