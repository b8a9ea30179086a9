import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";

import { files } from "@/lib/services/native/files";
import { printer } from "@/lib/services/native/printer";

jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const EXPORT = { name: "dossier.json", mimeType: "application/json", content: '{"entries":[]}' };
const DOCUMENT = { name: "letter.pdf", html: "<p>Bonjour</p>" };

let sharedContent;

async function createCacheFile(...pathSegments) {
  const file = new File(Paths.cache, ...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  await file.write("content");
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(() => {
  shareAsync.mockImplementation(async (uri) => {
    sharedContent = await new File(uri).text();
  });
});

afterEach(() => jest.runAllTimersAsync());

describe("files", () => {
  it("shares the content under its name and type", async () => {
    await files.shareFile(EXPORT);

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/dossier\.json$/), {
      mimeType: "application/json",
    });
    expect(sharedContent).toBe('{"entries":[]}');
  });

  it("deletes the file after sharing", async () => {
    await files.shareFile(EXPORT);
    await jest.runAllTimersAsync();

    expect(getSharedFile().exists).toBe(false);
  });

  it("deletes the file when sharing fails", async () => {
    shareAsync.mockRejectedValue(new Error("No share target"));

    await expect(files.shareFile(EXPORT)).rejects.toThrow("No share target");
    await jest.runAllTimersAsync();

    expect(getSharedFile().exists).toBe(false);
  });

  it("downloads with the given headers, and deletes the download after sharing", async () => {
    const downloadFile = jest
      .spyOn(File, "downloadFileAsync")
      .mockImplementation(async (_url, file) => file.write("PK"));
    const headers = { Authorization: "Bearer session-token-1" };

    await files.shareDownload({
      name: "archive.zip",
      mimeType: "application/zip",
      url: "https://api.pasapas.test",
      headers,
    });
    await jest.runAllTimersAsync();

    expect(downloadFile).toHaveBeenCalledWith("https://api.pasapas.test", expect.any(File), { headers });
    expect(sharedContent).toBe("PK");
    expect(getSharedFile().exists).toBe(false);
  });

  it("deletes a photo, and accepts a second deletion", async () => {
    const photo = await createCacheFile("Camera", "photo.jpg");

    files.deleteFile(photo.uri);
    files.deleteFile(photo.uri);

    expect(photo.exists).toBe(false);
  });

  it.each(["Camera", "ImagePicker", "ImageManipulator", "Print", "Exports"])(
    "deletes what a killed app left in %s",
    async (directoryName) => {
      const file = await createCacheFile(directoryName, "leftover");

      files.deleteTemporaryFiles();

      expect(file.exists).toBe(false);
    },
  );

  it("keeps other libraries' cache files", async () => {
    const file = await createCacheFile("Fonts", "inter.ttf");

    files.deleteTemporaryFiles();

    expect(file.exists).toBe(true);
  });
});

describe("printer", () => {
  it("prints on A4 and shares the PDF under its name", async () => {
    printToFileAsync.mockResolvedValue(await createCacheFile("Print", "1.pdf"));

    await printer.sharePdf(DOCUMENT);

    expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ html: "<p>Bonjour</p>", width: 595, height: 842 });
    expect(getSharedFile().name).toBe("letter.pdf");
    expect(sharedContent).toBe("content");
  });

  it("leaves neither the printed file nor the shared one", async () => {
    const printedFile = await createCacheFile("Print", "2.pdf");
    printToFileAsync.mockResolvedValue({ uri: printedFile.uri });

    await printer.sharePdf(DOCUMENT);
    await jest.runAllTimersAsync();

    expect([printedFile.exists, getSharedFile().exists]).toEqual([false, false]);
  });
});
