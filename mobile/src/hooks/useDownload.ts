import { buildFileName, type RouteInput, type RouteName } from '@muselet/domain';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useShop } from '../context/ShopContext';
import { buildHeaders, buildRequestPath } from '../services/api/httpApi';
import type { Download } from '../services/services';

interface DownloadNames {
  /** The words of the file's name, after the shop's. */
  nameParts: string[];
  fileType: Download['fileType'];
}

interface Downloader {
  /** Downloads the file that a route answers with, and opens it in the share sheet. */
  shareFile: <Name extends RouteName>(
    name: Name,
    input: RouteInput<Name>,
    names: DownloadNames,
  ) => Promise<void>;
  /** Null while nothing is being downloaded. */
  receivedBytes: number | null;
  cancelDownload: () => void;
}

/** Leaving the screen cancels the download. */
export function useDownload(): Downloader {
  const { fileSharing } = useServices();
  const { authorize, deviceId } = useSession();
  const shop = useShop();
  const [receivedBytes, setReceivedBytes] = useState<number | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    receivedBytes,
    cancelDownload: () => controllerRef.current?.abort(),
    shareFile(name, input, { nameParts, fileType }) {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const download = {
        path: buildRequestPath(name, input),
        fileName: buildFileName([shop.name, ...nameParts], fileType),
        fileType,
        signal,
        onProgress: setReceivedBytes,
      };
      setReceivedBytes(0);
      return authorize((accessToken) =>
        fileSharing.shareDownload({
          ...download,
          headers: buildHeaders({ accessToken, shopId: shop.id, deviceId }),
        }),
      )
        .catch((error: unknown) => (signal.aborted ? undefined : Promise.reject(error)))
        .finally(() => setReceivedBytes(null));
    },
  };
}
