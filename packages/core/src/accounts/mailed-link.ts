const linkPurposes = ['signup', 'signin', 'reset', 'invite'] as const;
export type LinkPurpose = (typeof linkPurposes)[number];

export interface MailedLink {
  purpose: LinkPurpose;
  token: string;
}

/**
 * Whether the link's page asks for a password. A sign-up's link never carries the password typed
 * before it: anyone can start a sign-up for a number, and only its owner reads the mail.
 */
export const linkPassword: Record<LinkPurpose, 'none' | 'optional' | 'required'> = {
  signup: 'optional',
  signin: 'none',
  reset: 'required',
  invite: 'required',
};

/**
 * The link's path within the app. The secret is in the fragment, which a browser sends to no
 * server, so it reaches neither a log nor a proxy.
 */
export function mailedLinkPath({ purpose, token }: MailedLink): string {
  return `link/${purpose}#${token}`;
}

export function readMailedLink(url: string): MailedLink | null {
  const [, named, token] = /(?:^|\/)link\/(\w+)\/?(?:\?[^#]*)?#([\w-]+)$/.exec(url) ?? [];
  const purpose = linkPurposes.find((known) => known === named);
  return purpose && token ? { purpose, token } : null;
}
