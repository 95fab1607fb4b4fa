import type { ViewStyle } from 'react-native';
import { READING_WIDTH } from '@/constants/layout';

/** Centres content and keeps its lines readable on a wide window. */
export const READING_WIDTH_STYLE: ViewStyle = { width: '100%', maxWidth: READING_WIDTH, alignSelf: 'center' };
