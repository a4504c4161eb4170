import type { Folder } from '@pabal/contract/drive/folders';
import { itemSorts, type DriveItem } from '@pabal/contract/drive/items';
import { useState, type ReactNode } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { Chip, ChipBar } from '@/src/components/inputs/chips';
import { ListScreen } from '@/src/components/screens/list-screen';
import { Banner } from '@/src/components/states';
import { DropZone } from '@/src/files/drop-zone';
import { useRefresh } from '@/src/hooks/use-action';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useUrlChoice, useUrlState } from '@/src/hooks/use-url-state';
import { useFormat } from '@/src/i18n/format';
import { DeadlineDialog } from '../partners/deadline-dialog';
import { usePartners } from '../partners/use-partners';
import { areaPaths, folderPath, rootNameOf } from '../places';
import { askForNewFolder, chooseAndUpload, uploadInto } from './add-to-folder';
import { HistoryDialog } from './history-dialog';
import { ItemRow, ItemTableHead } from './item-row';
import { MoveDialog } from './move-dialog';
import { useStrings } from './strings';
import { AudienceChip, Breadcrumbs, SelectionBar, SortChip } from './toolbar';
import { useAudience } from './use-audience';
import { useFolderMenu } from './use-folder-menu';
import { useIsNew } from './use-is-new';
import { useItemActions } from './use-item-actions';
import { useItems } from './use-items';
import { usePicked } from './use-picked';

/** Between the sidebar and the side panel, a narrower window has no room for columns. */
const TABLE_FROM = 1240;

function backFrom({ area, parentId }: Folder) {
  if (parentId) return folderPath({ area, id: parentId });
  return area === 'webdrive' ? areaPaths.webdrive : undefined;
}

interface Props {
  folder: Folder;
  /** Goes above the rows. */
  intro?: ReactNode;
  /** Goes first in the tool bar. */
  chip?: ReactNode;
}

/** A folder's files and subfolders, with all that can be done to them. */
export function FolderContent({ folder, intro, chip }: Props) {
  const t = useStrings();
  const format = useFormat();
  const refresh = useRefresh();
  const isTable = useWindowDimensions().width >= TABLE_FROM;
  const canDrop = useIsWide() && Platform.OS === 'web';

  const [q, setQ] = useUrlState('q');
  const [sort, setSort] = useUrlChoice('sort', itemSorts);
  const list = useItems({ folderId: folder.id, sort, q });
  const hasRows = Boolean(list.items?.length);
  const isNew = useIsNew(folder);
  const picked = usePicked(list.items);
  const [moving, setMoving] = useState<DriveItem[]>();
  const [inspected, setInspected] = useState<DriveItem>();
  const [isSettingDeadline, setIsSettingDeadline] = useState(false);
  const actions = useItemActions(folder, {
    onMove: setMoving,
    onHistory: setInspected,
    onDeleted: picked.stop,
  });

  const partners = usePartners(folder).items?.filter((share) => share.state !== 'revoked') ?? [];
  const folderPartner = partners.find((share) => share.id === folder.shareId);
  const [audience, setAudience] = useAudience(folder);
  const picksAudience = (partners.length > 0 || audience) && !folder.shareId && !folder.partnersSeeAll;
  const destination = { folder, shareId: audience?.id };
  const mayUpload = folder.actions.includes('upload');
  const upload = { icon: 'cloud-upload-outline', onPress: () => chooseAndUpload(destination) } as const;

  const tools = (isTable ? picked.items.length > 0 : picked.isPicking) ? (
    <SelectionBar picked={picked} actions={actions} isTable={isTable} />
  ) : (
    <ChipBar>
      {chip}
      {picksAudience && <AudienceChip partners={partners} value={audience} onChange={setAudience} />}
      <SortChip value={sort} onChange={setSort} />
      {mayUpload && (
        <Chip icon="add" label={t('newFolder')} onPress={() => askForNewFolder(destination).then(refresh)} />
      )}
      {!isTable && hasRows && (
        <Chip icon="checkbox-outline" label={t('select')} onPress={() => picked.setAll(false)} />
      )}
    </ChipBar>
  );

  return (
    <DropZone grow onDrop={mayUpload ? (files) => uploadInto(destination, files) : undefined}>
      <ListScreen
        title={folder.parentId ? folder.name : rootNameOf(folder)}
        second={folder.share ? format.person(folder.share.invitedBy) : undefined}
        back={backFrom(folder)}
        add={mayUpload && { ...upload, label: t('upload') }}
        menu={useFolderMenu(folder, partners, () => setIsSettingDeadline(true))}
        search={{ label: t('search'), value: q, onChange: setQ }}
        filters={tools}
        header={
          <>
            {!q && intro}
            <Breadcrumbs folder={folder} />
            {folderPartner && (
              <Banner
                tone="blue"
                icon="lock-closed"
                text={t('privateFolder', { name: folderPartner.partnerName })}
              />
            )}
            {isTable && hasRows && <ItemTableHead picked={picked} hasPartners={partners.length > 0} />}
          </>
        }
        list={list}
        renderItem={(item) => (
          <ItemRow
            item={item}
            isNew={isNew(item)}
            isPartner={folder.share !== null}
            isTable={isTable}
            picked={picked}
            actions={actions}
          />
        )}
        empty={{
          icon: 'folder-open-outline',
          title: t('empty'),
          hint: mayUpload
            ? t(canDrop ? 'emptyDropHint' : 'emptyHint')
            : t('emptyWaitHint', { host: folder.orgName }),
          action: mayUpload && { ...upload, label: t('chooseFiles') },
        }}
      />
      {moving && (
        <MoveDialog
          from={folder}
          items={moving}
          onClose={(hasMoved) => {
            setMoving(undefined);
            if (hasMoved) picked.stop();
          }}
        />
      )}
      {inspected && <HistoryDialog file={inspected} onClose={() => setInspected(undefined)} />}
      {isSettingDeadline && <DeadlineDialog shares={partners} onClose={() => setIsSettingDeadline(false)} />}
    </DropZone>
  );
}
