/** By default the user picks an empty directory and cancels the file picker. */
export function createFakeFileSystem() {
  const writtenFiles = [];
  let isDirectoryPickCanceled = false;
  let pickedFile = null;
  let readError = null;
  let writeError = null;

  function findUnusedFileName(fileName) {
    let candidate = fileName;
    for (let suffix = 1; writtenFiles.some((file) => file.fileName === candidate); suffix += 1) {
      candidate = fileName.replace(/(\.[^.]+)?$/, ` (${suffix})$1`);
    }
    return candidate;
  }

  async function writeFile({ fileName, mimeType, text }) {
    if (writeError) throw writeError;
    const savedFileName = findUnusedFileName(fileName);
    writtenFiles.push({ fileName: savedFileName, mimeType, text });
    return savedFileName;
  }

  return {
    pickDirectory: async () => (isDirectoryPickCanceled ? null : { writeFile }),
    async pickFile() {
      if (!pickedFile) return null;
      const { name, text, sizeBytes = new TextEncoder().encode(text).length } = pickedFile;
      async function readText() {
        if (readError) throw readError;
        return text;
      }
      return { name, sizeBytes, readText };
    },

    /** Returns [{ fileName, mimeType, text }] in the order written. */
    getWrittenFiles: () => [...writtenFiles],
    setDirectoryPickCanceled(isCanceled) {
      isDirectoryPickCanceled = isCanceled;
    },
    /** file is { name, text, sizeBytes? }, or null to cancel the picker. */
    setPickedFile(file) {
      pickedFile = file;
    },
    /** Pass null to clear the error. */
    setReadError(error) {
      readError = error;
    },
    /** Pass null to clear the error. */
    setWriteError(error) {
      writeError = error;
    },
  };
}
