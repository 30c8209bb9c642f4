export function downloadFile(uri, fileName) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

async function writeFile({ fileName, mimeType, text }) {
  downloadFile(URL.createObjectURL(new Blob([text], { type: mimeType })), fileName);
  return fileName;
}

function pickFile() {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({ name: file.name, sizeBytes: file.size, readText: () => file.text() });
    });
    input.click();
  });
}

/** The picked directory is always the browser's download directory. */
export function createPreviewFileSystem() {
  return { pickDirectory: async () => ({ writeFile }), pickFile };
}
