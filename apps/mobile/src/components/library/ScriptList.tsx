import { toComparisonKey } from '@fanoos/screenplay';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import type { ScriptSummary } from '../../services/scripts/scriptSummary';
import { selectScriptSummaries } from '../../stores/library/librarySelectors';
import { validateTitle } from '../../stores/library/scriptTitle';
import { EmptyState } from '../ui/EmptyState';
import { MenuSheet } from '../ui/MenuSheet';
import { PromptSheet } from '../ui/PromptSheet';
import { LibraryGrid } from './LibraryGrid';
import { ScriptRow } from './ScriptRow';
import { useScriptActions } from './useScriptActions';

interface ScriptListProps {
  query: string;
  /** Scrolls with the rows. */
  header: ReactElement;
}

export function ScriptList({ query, header }: ScriptListProps): ReactElement {
  const { t } = useTranslation(['library', 'common']);
  const actions = useScriptActions();
  const now = useNow();
  const [menuTarget, setMenuTarget] = useState<ScriptSummary | null>(null);
  const [renameTarget, setRenameTarget] = useState<ScriptSummary | null>(null);
  const queryKey = toComparisonKey(query);
  const summaries = useAppSelector(selectScriptSummaries).filter(summary =>
    toComparisonKey(summary.title).includes(queryKey),
  );

  return (
    <>
      <LibraryGrid
        items={summaries}
        header={header}
        emptyState={
          <EmptyState
            icon="search-outline"
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}
          />
        }
        renderCell={summary => (
          <ScriptRow
            summary={summary}
            now={now}
            onOpen={() => actions.openEditor(summary)}
            onShowMenu={() => setMenuTarget(summary)}
            onDelete={() => actions.requestDelete(summary)}
          />
        )}
      />
      {menuTarget && (
        <MenuSheet
          title={menuTarget.title}
          onClose={() => setMenuTarget(null)}
          items={[
            {
              icon: 'create-outline',
              title: t('common:actions.rename'),
              onPress: () => setRenameTarget(menuTarget),
            },
            {
              icon: 'copy-outline',
              title: t('duplicate'),
              onPress: () => actions.requestDuplicate(menuTarget),
            },
            {
              icon: 'trash-outline',
              title: t('common:actions.delete'),
              isDestructive: true,
              onPress: () => actions.requestDelete(menuTarget),
            },
          ]}
        />
      )}
      {renameTarget && (
        <PromptSheet
          title={t('renameTitle')}
          label={t('titleField.label')}
          initialValue={renameTarget.title}
          submitLabel={t('common:actions.save')}
          validate={validateTitle}
          onSubmit={title => actions.requestRename(renameTarget, title)}
          onClose={() => setRenameTarget(null)}
        />
      )}
    </>
  );
}
