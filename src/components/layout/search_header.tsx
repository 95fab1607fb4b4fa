import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SearchField, type SearchFieldProps } from '@/components/forms/search_field';
import { SPACING } from '@/constants/layout';
import { READING_WIDTH_STYLE } from './reading_width';
import { BackButton, HeaderBar } from './screen';
import { Column } from './stacks';

/** The header of a screen that searches a list of rows. `children` lie under the field. */
export function SearchHeader({ children, ...fieldProps }: SearchFieldProps & { children?: ReactNode }): ReactElement {
  return (
    <Column style={READING_WIDTH_STYLE}>
      <HeaderBar>
        <BackButton />
        <Column isFlexible style={styles.field}>
          <SearchField autoFocus {...fieldProps} />
        </Column>
      </HeaderBar>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ field: { paddingRight: SPACING.sm } });
