import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FileRow } from '../../../components/files/FileRow';
import { StorageMeter } from '../../../components/files/StorageMeter';
import { useFreshStorage } from '../../../components/files/useFreshStorage';
import { PagedList } from '../../../components/ui/List';
import { Pills } from '../../../components/ui/Pills';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState } from '../../../components/ui/states';
import { SumRow } from '../../../components/ui/SumRow';
import { Text } from '../../../components/ui/Text';
import { useCommunity } from '../../../context/CommunityContext';
import { sizeInWords, STORED_KINDS } from '../../../domain/storage';
import { useStorageUsageQuery, useStoredFilesInfiniteQuery } from '../../../store/files';

const KIND_LOOKS = {
  file: { icon: 'folder', tone: 'accent' },
  post: { icon: 'megaphone', tone: 'success' },
  chat: { icon: 'chatbubbles', tone: 'purple' },
  receipt: { icon: 'receipt', tone: 'amber' },
};

export function Storage() {
  const { t } = useTranslation();
  const { communityId } = useCommunity();
  const [kind, setKind] = useState();
  const usage = useStorageUsageQuery({ communityId }).currentData;
  const files = useStoredFilesInfiniteQuery({ communityId, kind });
  const kinds = STORED_KINDS.map((value) => ({ value, label: t(`storage.kinds.${value}.label`) }));
  useFreshStorage();

  const header = (
    <>
      <StorageMeter>
        <View className="gap-1">
          {kinds.map(({ value, label }) => (
            <SumRow key={value} label={label} sum={usage ? sizeInWords(usage.bytesByKind[value]) : '…'} />
          ))}
        </View>
      </StorageMeter>
      <Pills
        label={t('fields.type')}
        options={[{ label: t('common.all') }, ...kinds]}
        value={kind}
        onChange={setKind}
      />
      <Text variant="caption" className="px-1">
        {t('storage.largestFirst')}
      </Text>
    </>
  );
  const row = (file) => (
    <FileRow
      {...KIND_LOOKS[file.kind]}
      file={{ ...file, name: file.name ?? t('storage.privateFile') }}
      origin={[t(`storage.kinds.${file.kind}.label`), file.place, file.uploaderName]
        .filter(Boolean)
        .join(' · ')}
    />
  );
  return (
    <Screen title={t('storage.title')} scroll={false}>
      <PagedList
        query={files}
        header={header}
        renderItem={row}
        empty={<EmptyState icon="server" title={t('folders.noFiles')} body={t('storage.emptyBody')} />}
      />
    </Screen>
  );
}
