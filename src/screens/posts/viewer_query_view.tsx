import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { RoundButton } from '@/components/controls/round_button';
import { Screen } from '@/components/layout/screen';
import { Row } from '@/components/layout/stacks';
import { ViewerFrame } from '@/components/media/viewer_frame';
import { ErrorState } from '@/components/states/error_state';
import type { QueryResult } from '@/components/states/query_view';
import { useTheme } from '@/hooks/use_theme';
import { toAppError } from '@/lib/errors/app_error';
import { goBack } from '@/lib/navigation';

interface ViewerQueryViewProps<Data> {
  title: string;
  query: QueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** The states of a viewer's query. Loading is black like the viewer; a failure is an ordinary screen with `title`. */
export function ViewerQueryView<Data>({ title, query, children }: ViewerQueryViewProps<Data>): ReactNode {
  const { colors } = useTheme();
  const { currentData, error, isFetching, refetch } = query;
  if (currentData !== undefined && !(error && toAppError(error).code === 'not_found')) return children(currentData);
  if (error && !isFetching)
    return (
      <Screen title={title}>
        <ErrorState error={error} onRetry={refetch} />
      </Screen>
    );

  const header = (
    <Row justify="flex-end">
      <RoundButton icon="close" label="Close viewer" variant="overlay" onPress={goBack} />
    </Row>
  );
  return (
    <ViewerFrame header={header}>
      <ActivityIndicator aria-label="Loading" color={colors.onMedia} style={StyleSheet.absoluteFill} />
    </ViewerFrame>
  );
}
