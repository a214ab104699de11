/** Formats a US number as "(512) 555-0100", and returns any other text unchanged. */
export function formatPhoneNumber(phone: string): string {
  const groups = phone.replace(/[\s().-]/g, '').match(/^(?:\+?1)?(\d{3})(\d{3})(\d{4})$/);
  return groups ? `(${groups[1]}) ${groups[2]}-${groups[3]}` : phone;
}

/** Drops an extension, which the dialer would otherwise append to the number. */
export function buildPhoneUrl(phone: string): string {
  const [mainNumber] = phone.split(/x|#/i);
  return `tel:${mainNumber.replace(/[^\d+]/g, '')}`;
}

/** Formats "https://www.example.com/beer" as "example.com". */
export function formatWebsiteHost(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').split(/[/?#]/)[0];
}
