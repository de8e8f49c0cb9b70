export interface InviteLink {
  server: string;
  code: string;
}

/** Opens the web app, and is what the QR code holds. */
export function webLink({ server, code }: InviteLink): string {
  return `${server}/invite?code=${code}`;
}

/** One build serves every clinic, so no clinic's own address can be tied to the app. */
export function appLink({ server, code }: InviteLink): string {
  return `ivfcompanion://invite?${new URLSearchParams({ server, code }).toString()}`;
}

/** The server and code in a link that was scanned or pasted. */
export function readInviteLink(text: string): InviteLink | null {
  const [, server, code] = /^(https?:\/\/[^/@\s]+)\/invite\?code=([\w-]+)$/.exec(text.trim()) ?? [];
  return server && code ? { server, code } : null;
}
