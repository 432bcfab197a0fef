import { useCallback, useEffect, useState } from 'react';
import { useAccount } from '../Context/AccountContext';

/** The visibility of a prompt whose dismissal the account's storage remembers. It is hidden until that has been read. */
export const usePrompt = name => {
  const { storage } = useAccount();
  const itemName = `prompt.${name}`;
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    storage.getItem(itemName).then(
      isDismissed => setIsVisible(!isDismissed),
      () => setIsVisible(false),
    );
  }, [itemName, storage]);
  const preventRepeat = useCallback(
    () => storage.setItem(itemName, true),
    [itemName, storage],
  );
  const dismiss = () => {
    setIsVisible(false);
    preventRepeat();
  };
  return { isVisible, dismiss, preventRepeat };
};
