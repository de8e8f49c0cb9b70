/** A link that only opens a page, a call or a mail. Any other scheme could run something. */
export function isSafeLink(href: string): boolean {
  return /^(https?:\/\/|mailto:|tel:)[^\s\p{Cc}]+$/iu.test(href);
}
