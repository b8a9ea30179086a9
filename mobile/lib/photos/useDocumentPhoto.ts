import { useMutation } from "@tanstack/react-query";
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { useState } from "react";

import { useServices } from "@/lib/services/ServicesContext";

import { uploadPhoto } from "./photoUpload";

type PhotoSource = "camera" | "library";

/** Takes or picks one photo, uploads it, and passes its attachment id to `onUploaded`. */
export function useDocumentPhoto(onUploaded: (attachmentId: string) => void) {
  const { files } = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function pickPhoto(source: PhotoSource) {
    if (source === "library") return launchImageLibraryAsync();
    const { granted } = await requestCameraPermissionsAsync();
    setIsCameraDenied(!granted);
    return granted ? launchCameraAsync() : null;
  }

  const { mutate, isPending, variables } = useMutation({
    async mutationFn(source: PhotoSource) {
      const uri = (await pickPhoto(source))?.assets?.[0]?.uri;
      return uri && uploadPhoto(files, uri, "document").finally(() => files.deleteFile(uri));
    },
    onSuccess(attachmentId) {
      if (attachmentId) onUploaded(attachmentId);
    },
  });

  return { addPhoto: mutate, pendingSource: isPending ? variables : null, isCameraDenied };
}
