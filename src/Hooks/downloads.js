import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useDevice } from '../Context/DeviceContext';
import { createDownloadGroup } from '../Controllers/downloadGroup';
import { selectToken } from '../Redux/sessionSlice';
import { useIsConnected } from './queries';

/**
 * Downloads an API path to a temporary file, which is deleted on unmount.
 * A failed download restarts when the connection returns.
 *
 * @returns {{uri?: string, error?: import('../API/ApiError').ApiError, retry: () => void}}
 */
export const useDownload = (path, fileName) => {
  const { files } = useDevice();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({});
  const retry = useCallback(() => setAttemptCount(count => count + 1), []);

  useEffect(() => {
    const group = createDownloadGroup(files);
    let isCurrent = true;
    group.download(path, fileName).then(
      uri => isCurrent && setResult({ uri }),
      error => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
      setResult({});
      group.deleteFiles();
    };
  }, [files, path, fileName, attemptCount]);

  const hasToken = useSelector(selectToken) !== null;
  const isOnline = useIsConnected() && hasToken;
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline && result.error) {
      retry();
    }
  }

  return { ...result, retry };
};

/** A mutation that downloads a PDF and opens the share sheet. Its variables are {path, fileName}. */
export const useSharePdf = () => {
  const { files, share } = useDevice();
  const [group] = useState(() => createDownloadGroup(files));
  // On Android the receiving app reads the file after the sheet closes, so the file stays until unmount.
  useEffect(() => group.deleteFiles, [group]);
  return useMutation({
    mutationFn: async ({ path, fileName }) =>
      share.sharePdf(await group.download(path, fileName)),
  });
};
