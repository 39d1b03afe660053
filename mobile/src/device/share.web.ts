// The browser's share sheet, or else its clipboard.
import { toast } from './toast';

async function copy(what: 'Link' | 'Text', text: string) {
  try {
    await navigator.clipboard.writeText(text);
    toast.success(`${what} copied.`);
  } catch {
    // A page that is served over plain HTTP has no clipboard.
    window.prompt(`Copy this ${what.toLowerCase()}`, text);
  }
}

export async function shareText(shared: { title: string; text: string; url?: string }) {
  try {
    await navigator.share(shared);
  } catch (error) {
    const dismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!dismissed) await (shared.url ? copy('Link', shared.url) : copy('Text', shared.text));
  }
}
