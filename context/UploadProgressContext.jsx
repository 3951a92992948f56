import { createContext, useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { TransferProgress } from '../components/files/TransferProgress';
import { AboveModalsContext } from '../components/ui/aboveModals';
import { fetchFile, openDownloadLink, sendFile } from '../store/transfers';
import { isInAppBrowser } from '../utils/inAppBrowser';
import { localRefusal } from '../utils/localRefusal';
import { forgetPickedFiles } from '../utils/pickedFiles';
import { forgetSavedFiles, saveFile } from '../utils/saveFile';
import { useCommunity } from './CommunityContext';

const LONGEST_SAVE_MS = 120_000;

const UploadProgressContext = createContext(null);

/** Shows each running upload and download over whichever screen is open, and ends them at sign-out. */
export function UploadProgressProvider({ children }) {
  const [transfers, setTransfers] = useState([]);
  const lastId = useRef(0);

  const leave = useEffectEvent(() => {
    transfers.forEach((transfer) => transfer.end());
    forgetPickedFiles();
    forgetSavedFiles();
  });
  useEffect(() => () => leave(), []);

  function track(direction, work) {
    lastId.current += 1;
    const id = lastId.current;
    const stop = new AbortController();
    const end = () => stop.abort();
    // Once the server has the whole file, hanging up no longer keeps it from being stored.
    let saveTimer;
    function onProgress({ progress }) {
      if (direction === 'uploading' && progress >= 1 && !saveTimer)
        saveTimer = setTimeout(end, LONGEST_SAVE_MS);
      const isSaving = Boolean(saveTimer);
      setTransfers((all) => all.map((each) => (each.id === id ? { ...each, progress, isSaving } : each)));
    }
    setTransfers((all) => [...all, { id, direction, end, cancel: () => saveTimer || end() }]);
    return work({ signal: stop.signal, onProgress })
      .catch((error) => {
        throw saveTimer && error.code === 'transfer_cancelled' ? localRefusal('unreachable') : error;
      })
      .finally(() => {
        clearTimeout(saveTimer);
        setTransfers((all) => all.filter((each) => each.id !== id));
      });
  }

  const progress = transfers.length > 0 && <TransferProgress transfers={transfers} />;
  return (
    <UploadProgressContext value={track}>
      <AboveModalsContext value={progress}>{children}</AboveModalsContext>
      {progress}
    </UploadProgressContext>
  );
}

function useTransfer(direction, move) {
  const track = useContext(UploadProgressContext);
  const store = useStore();
  const communityId = useCommunity()?.communityId;
  return (options) => track(direction, (watch) => move(store, { communityId, ...options }, watch));
}

/** Gives `upload({url, file, field, fields, method})`, which resolves to the reply or rejects with the refusal. */
export const useUpload = () => useTransfer('uploading', sendFile);

/** Gives `download({url, params, headers})`, which saves the reply under the name that the server gives it. */
export function useDownload(fetchWith = fetchFile) {
  const receive = useTransfer('downloading', fetchWith);
  const openLink = useTransfer('downloading', openDownloadLink);
  return isInAppBrowser() ? openLink : (options) => receive(options).then(saveFile);
}
