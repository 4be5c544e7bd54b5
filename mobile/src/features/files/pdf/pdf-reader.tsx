import type { Href } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { BackButton, DetailHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { useDisclosure } from '@/lib/use-disclosure';
import { MIN_ZOOM } from '@/lib/zoom';
import { useTheme } from '@/theme/theme-provider';
import { SPACING } from '@/theme/tokens';
import { useIsPhoneLandscape } from '@/theme/use-is-narrow';
import type { FileReference } from '../file-download';
import { type SeekRequest, selectLatestRequest } from '../seek-request';
import type { OutlineEntry, PageChange } from './bridge-messages';
import { ContentsModal, type PageNote } from './contents-modal';
import { FindBar, useFindState } from './find-bar';
import { PageOverlay } from './page-overlay';
import { PdfWebView } from './pdf-web-view';
import { ReaderToolbar, type ToolbarAction } from './reader-toolbar';

const styles = StyleSheet.create({
  pages: { flex: 1, overflow: 'hidden' },
  belowHeader: { marginTop: SPACING.sm },
});

interface PdfReaderProps {
  file: FileReference;
  title: string;
  parentHref: Href;
  /** Beside the title. */
  trailing?: ReactNode;
  seekRequest: SeekRequest;
  /** Must answer with a new `seekRequest`. */
  onSeek(pageIndex: number): void;
  onPageChange?(change: PageChange): void;
  /** Called once the first page has been drawn. */
  onLoad?(): void;
  /** Opens Find with this text, at its first match from the requested page on. */
  initialFindQuery?: string;
  /** Follow Contents and Find in the toolbar. */
  actions?: ToolbarAction[];
  /** Listed in Contents. Omit it for a document that cannot have notes. */
  notes?: PageNote[];
  /** Shown below Contents, and when the document cannot be opened. */
  contentsAction?: ToolbarAction;
  /** Shown between the pages and the toolbar. */
  children?: ReactNode;
}

/** A whole screen that shows a PDF from edge to edge, with find, the outline and go to page. */
export function PdfReader(props: PdfReaderProps): ReactNode {
  const { file, title, parentHref, trailing, seekRequest, actions = [], contentsAction } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  // A phone on its side has no room for a header, so Back moves to the toolbar.
  const isLandscape = useIsPhoneLandscape();
  const contents = useDisclosure();
  const find = useFindState(props.initialFindQuery);
  const [zoom, setZoom] = useState(MIN_ZOOM);
  const [outline, setOutline] = useState<OutlineEntry[]>();
  const [currentPage, setCurrentPage] = useState<PageChange>();
  // A WebView that replaces a killed one must open at the current page.
  const [resumeRequest, setResumeRequest] = useState<SeekRequest>();

  function handlePageChange(change: PageChange): void {
    setCurrentPage(change);
    setResumeRequest({ ...seekRequest, position: change.pageIndex });
    props.onPageChange?.(change);
  }

  function handleOutlineLoad(entries: OutlineEntry[]): void {
    setOutline(entries);
    props.onLoad?.();
  }

  const contentsButton = contentsAction && (
    <Button
      variant="secondary"
      {...contentsAction}
      onPress={() => {
        contents.close();
        contentsAction.onPress();
      }}
    />
  );
  const titleHeader = !isLandscape && (
    <DetailHeader title={title} parentHref={parentHref} trailing={trailing} />
  );
  const header = find.isOpen ? <FindBar find={find} /> : titleHeader;
  const toolbarActions = [
    { icon: List, label: t('files.contents'), isDisabled: !currentPage, onPress: contents.open },
    { icon: Search, label: t('files.find'), isDisabled: !currentPage, onPress: find.open },
    ...actions,
  ];

  return (
    <Screen layout="list" isFullWidth header={header}>
      <View style={[styles.pages, header && styles.belowHeader]}>
        <PdfWebView
          key={file.id}
          mode="reader"
          file={file}
          isOpening={!currentPage}
          failureAction={contentsButton}
          backgroundColor={colors.line}
          zoom={zoom}
          seekRequest={selectLatestRequest(seekRequest, resumeRequest)}
          encodedFindRequest={{ ...find.request, query: encodeURIComponent(find.request.query.trim()) }}
          onPageChange={handlePageChange}
          onZoomChange={setZoom}
          onOutlineLoad={handleOutlineLoad}
          onFindResult={find.setResult}
        >
          {currentPage && (
            <PageOverlay
              currentPage={currentPage}
              zoom={zoom}
              onZoomChange={setZoom}
              onPressPage={contents.open}
            />
          )}
        </PdfWebView>
      </View>
      {props.children}
      {!(isLandscape && find.isOpen) && (
        <ReaderToolbar
          actions={toolbarActions}
          leading={isLandscape && <BackButton parentHref={parentHref} />}
        />
      )}
      {contents.isOpen && currentPage && (
        <ContentsModal
          currentPage={currentPage}
          outline={outline}
          notes={props.notes}
          footer={contentsButton}
          onSelectPage={props.onSeek}
          onClose={contents.close}
        />
      )}
    </Screen>
  );
}
