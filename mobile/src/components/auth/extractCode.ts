import { cleanNumericText } from '../../domain/text';
import { LIMITS } from '../../types/api';

const WHOLE_CODE_PATTERN = new RegExp(`\\b\\d{${LIMITS.codeLength}}\\b`);

function extractDigits(text: string): string {
  const asciiText = cleanNumericText(text);
  return (
    WHOLE_CODE_PATTERN.exec(asciiText)?.[0] ??
    asciiText.replace(/\D/g, '').slice(0, LIMITS.codeLength)
  );
}

/**
 * Returns the code in the input's `text`, which can hold a pasted message.
 * A whole code that is pasted after `previousCode` replaces it.
 */
export function extractCode(text: string, previousCode: string): string {
  const appendedText = text.startsWith(previousCode)
    ? text.slice(previousCode.length)
    : '';
  const appendedDigits = extractDigits(appendedText);
  return appendedDigits.length === LIMITS.codeLength
    ? appendedDigits
    : extractDigits(text);
}
