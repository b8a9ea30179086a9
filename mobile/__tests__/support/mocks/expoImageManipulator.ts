export const SaveFormat = { JPEG: "jpeg" };
export const getSourceSize = jest.fn(() => ({ width: 3000, height: 4000 }));
export const releaseNativeObject = jest.fn();

function createContext() {
  let size = getSourceSize();
  return {
    resize({ width, height }) {
      const scale = width ? width / size.width : height / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
    },
    async renderAsync() {
      const { width, height } = size;
      const saveAsync = async ({ format }) => ({ uri: `file:///cache/${width}x${height}.${format}`, width, height });
      return { width, height, saveAsync, release: releaseNativeObject };
    },
    release: releaseNativeObject,
  };
}

export const ImageManipulator = { manipulate: createContext };
