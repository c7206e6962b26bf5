interface Outbox {
  emails: { to: string; subject: string; body: string }[];
  pushes: { token: string; title: string; body: string }[];
}

/** What the development server at `baseUrl` has sent, oldest first. */
export async function getOutbox(baseUrl: string): Promise<Outbox> {
  const response = await fetch(`${baseUrl}/dev/outbox?format=json`);
  return (await response.json()) as Outbox;
}
