import { encodePhoto } from "@/lib/photos/photoProcessing";
import { uploadPhoto } from "@/lib/photos/photoUpload";

import { apiMock } from "../support/api";
import { getSourceSize, releaseNativeObject } from "../support/mocks/expoImageManipulator";
import { createFakeServices } from "../support/services";

const SOURCE_URI = "file:///cache/camera.jpg";

it.each([
  [
    { width: 3000, height: 4000 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 4000, height: 3000 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 1601, height: 1601 },
    { width: 1600, height: 1600 },
  ],
  [
    { width: 600, height: 800 },
    { width: 600, height: 800 },
  ],
])("encodes a photo of %j at %j", async (sourceSize, expected) => {
  getSourceSize.mockReturnValueOnce(sourceSize);

  expect(await encodePhoto(SOURCE_URI, 1600)).toMatchObject(expected);
});

it("re-encodes a small photo too, which drops its EXIF data", async () => {
  getSourceSize.mockReturnValueOnce({ width: 600, height: 800 });

  expect((await encodePhoto(SOURCE_URI, 1600)).uri).toBe("file:///cache/600x800.jpeg");
});

it("releases the decoded images and their context", async () => {
  await encodePhoto(SOURCE_URI, 1600);

  expect(releaseNativeObject).toHaveBeenCalledTimes(3);
});

it.each([201, 500])("uploads a 1,600 px copy, and deletes it after a %i", async (status) => {
  const { files } = createFakeServices();
  apiMock.onPost("/attachments").reply(status);

  await Promise.allSettled([uploadPhoto(files, SOURCE_URI, "document")]);

  expect(files.createUploadPart.mock.calls).toEqual([["file:///cache/1200x1600.jpeg"]]);
  expect(files.deleteFile.mock.calls).toEqual([["file:///cache/1200x1600.jpeg"]]);
});
