import { printAsync } from 'expo-print';

/** Opens the system's print dialog for a whole HTML document. */
export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS reports a dialog that was closed without printing as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
