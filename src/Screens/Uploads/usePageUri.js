import { useEffect, useState } from 'react';
import { useAccount } from '../../Context/AccountContext';
import { useDevice } from '../../Context/DeviceContext';

/** Returns the URI of a page on this phone: undefined while it is looked up, and null if the file is missing. */
export const usePageUri = page => {
  const { files } = useDevice();
  const { userId } = useAccount();
  const [urisByPage, setUrisByPage] = useState({});
  useEffect(() => {
    const saveUri = uri => setUrisByPage(uris => ({ ...uris, [page]: uri }));
    files.getPageUri(userId, page).then(saveUri, () => saveUri(null));
  }, [files, userId, page]);
  return urisByPage[page];
};
