import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Skeleton } from 'src/components/common';
import { gap } from 'src/theme';

interface Props {
  loading: boolean;
  /** About the picture's height, so that the rows below barely move when it arrives. */
  skeletonHeight: number;
  children: ReactNode;
}

const PictureCard = ({ loading, skeletonHeight, children }: Props) => (
  <Card style={styles.card}>
    {loading ? <Skeleton height={skeletonHeight} /> : children}
  </Card>
);

const styles = StyleSheet.create({ card: { gap: gap.large } });

export default PictureCard;
