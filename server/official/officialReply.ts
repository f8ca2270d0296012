import { decode } from 'html-entities';
import { z } from 'zod';

const MAX_REPLY_BYTES = 2 * 1024 * 1024;

/** The reply for a published day. Unknown fields are preserved for later parsers. */
export const officialReplySchema = z.looseObject({
  content: z.string(),
  calendar_text: z.string().nullish(),
});

export type OfficialReply = z.infer<typeof officialReplySchema>;

const replyBodySchema = officialReplySchema.extend({ content: z.string().nullish() }).nullable();

/** The source answered, but with a malformed or oversized body. */
export class InvalidReplyError extends Error {}

export function assertReplySize(byteCount: number): void {
  if (byteCount > MAX_REPLY_BYTES) {
    throw new InvalidReplyError(`reply exceeds the size limit of 2 MB (${MAX_REPLY_BYTES} bytes)`);
  }
}

export function hasVisibleText(html: string | null | undefined): html is string {
  return /[^\s\p{Format}]/u.test(decode(html?.replace(/<[^<>]*>/g, '')));
}

function parseJsonBody(body: ArrayBuffer): unknown {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(body);
    return text.trim() === '' ? null : JSON.parse(text);
  } catch (cause) {
    throw new InvalidReplyError('reply is not valid JSON', { cause });
  }
}

/** Null for an unpublished day: an empty body, or a `content` that is missing, null or blank. */
export function parseReplyBody(body: ArrayBuffer): OfficialReply | null {
  const { data: reply, error } = replyBodySchema.safeParse(parseJsonBody(body));
  if (error) {
    const causes = error.issues.map((issue) => `${issue.path.join('.') || 'body'}: ${issue.message}`);
    throw new InvalidReplyError(`reply is malformed (${causes.join('; ')})`);
  }
  return reply && hasVisibleText(reply.content) ? { ...reply, content: reply.content } : null;
}
