let frame: HTMLIFrameElement | undefined;

/** Prints from a hidden frame, which stays until the next job: some browsers read it late. */
export function printHtml(html: string): Promise<void> {
  frame?.remove();
  const page = (frame = document.createElement('iframe'));
  page.name = 'print';
  page.sandbox.add('allow-same-origin', 'allow-modals');
  page.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  page.srcdoc = html;
  return new Promise((resolve) => {
    page.onload = () => {
      page.contentWindow?.print();
      resolve();
    };
    document.body.append(page);
  });
}
