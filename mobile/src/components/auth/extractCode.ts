import { cleanNumericText } from '../../domain/text';
import { LIMITS } from '../../types/api';

const WHOLE_CODE_PATTERN = new RegExp(`\\b\\d{${LIMITS.codeLength}}\\b`);

/** Returns the code in typed or pasted `text`, which can be a whole message with other numbers in it. */
export function extractCode(text: string): string {
  const asciiText = cleanNumericText(text);
  return (
    WHOLE_CODE_PATTERN.exec(asciiText)?.[0] ??
    asciiText.replace(/\D/g, '').slice(0, LIMITS.codeLength)
  );
}
