import { useIsMutating, useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { useEffect, useState } from "react";

import { INLINE_ERROR, showFailure } from "@/lib/api/queryClient";
import { useServices } from "@/lib/services/ServicesContext";

import { uploadPhoto } from "./photoUpload";

const UPLOAD_MUTATION_KEY = ["uploadDocumentPhoto"];

type PhotoSource = "camera" | "library";

export function useIsUploadingPhoto(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
}

/** Takes or picks one photo, uploads it, and passes its attachment id to `onUploaded`. */
export function useDocumentPhoto(onUploaded: (attachmentId: string) => void) {
  const { files } = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const {
    mutate: startUpload,
    variables: photo,
    error,
  } = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    meta: INLINE_ERROR,
    mutationFn: ({ uri, id }: { uri: string; id: string }) => uploadPhoto(files, uri, "document", id),
    onSuccess(attachmentId, { uri }) {
      files.deleteFile(uri);
      onUploaded(attachmentId);
    },
  });

  // A photo whose upload failed is kept for Retry, until it is replaced or the screen closes.
  useEffect(() => photo && (() => files.deleteFile(photo.uri)), [photo, files]);

  async function pickPhoto(source: PhotoSource) {
    if (source === "library") return launchImageLibraryAsync();
    const { granted } = await requestCameraPermissionsAsync();
    setIsCameraDenied(!granted);
    return granted ? launchCameraAsync() : null;
  }

  function addPhoto(source: PhotoSource) {
    pickPhoto(source).then((result) => {
      const uri = result?.assets?.[0]?.uri;
      if (uri) startUpload({ uri, id: randomUUID() });
    }, showFailure);
  }

  return { addPhoto, retryUpload: () => photo && startUpload(photo), uploadError: error, isCameraDenied };
}
