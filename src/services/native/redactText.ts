const sensitivePatterns = [
  // A password can contain any character, so everything after its name goes.
  /(password|token|secret|authorization)\\?["']?\s*[:=][\s\S]*/gi,
  /Bearer\s+\S+/gi,
  // JSON Web Tokens.
  /eyJ[\w-]+\.[\w-]+\.[\w-]+/g,
  // Refresh tokens, which are base32.
  /[A-Z2-7]{26,}/g,
  // UUIDs: the push token is one, and a brewery's ID can tell where the user is.
  /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi,
  // Email addresses.
  /[\w.+-]{1,64}@[\w-]+\.[\w.-]+/g,
  // Coordinates. Two decimals are accurate to about a kilometer.
  /-?\d{1,3}\.\d{3,}/g,
];

/** Removes credentials, email addresses and precise coordinates from free text. */
export function redactText(text: string): string {
  return sensitivePatterns.reduce(
    (redactedText, pattern) => redactedText.replace(pattern, '[redacted]'),
    text,
  );
}
