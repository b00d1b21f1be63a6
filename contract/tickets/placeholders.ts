export const NAME_PLACEHOLDERS = { full: '{name}', first: '{firstName}' };

/** A saved reply with the requester's name filled in. Without a requester, "Hi {name}" reads "Hi there". */
export function fillSavedReply(body: string, requesterName: string | null): string {
  const name = requesterName?.trim() || 'there';
  const [first = name] = name.split(/\s+/);
  return body.replace(/\{(?:name|firstName)\}/g, (placeholder) =>
    placeholder === NAME_PLACEHOLDERS.first ? first : name,
  );
}
