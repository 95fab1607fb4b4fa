import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Touchable } from '@/components/controls/touchable';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/stacks';
import { MediaViewer } from '@/components/media/media_viewer';
import { MediaImage } from '@/components/media/media_image';
import { PersonRow } from '@/components/people/person_row';
import { AppText } from '@/components/visuals/app_text';
import { IconBadge } from '@/components/visuals/icon_badge';
import { Tag } from '@/components/visuals/tag';
import { RADII, SPACING } from '@/constants/layout';
import { useDecideReportMutation, type OpenReport, type ReportDecision, type ReportTargetType } from '@/generated/api';
import { useFeedback, type Confirmation } from '@/hooks/use_feedback';
import { createThemedStyles } from '@/hooks/use_theme';
import { formatElapsedTime } from '@/lib/format/date_format';
import { joinFacts } from '@/utils/text';

const WORDING_BY_TARGET_TYPE: Record<ReportTargetType, { tag: string; content: string }> = {
  user: { tag: 'Profile', content: 'the bio and profile photo' },
  post: { tag: 'Post', content: 'this post' },
  message: { tag: 'Message', content: 'this message' },
};

function ReportedContent({ report: { media, excerpt } }: { report: OpenReport }): ReactElement {
  const styles = useStyles();
  const [isViewing, setIsViewing] = useState(false);

  return (
    <Row gap="md" style={styles.content}>
      {media && (
        <Touchable
          label={`Open the reported ${media.mediaType}`}
          style={styles.thumbnail}
          onPress={() => setIsViewing(true)}
        >
          <MediaImage media={media} variant="thumbnail" />
          {media.mediaType === 'video' && <IconBadge icon="play" tone="overlay" size={32} />}
        </Touchable>
      )}
      <AppText color={excerpt ? 'text' : 'secondaryText'} isFlexible>
        {excerpt || 'No text'}
      </AppText>
      {media && isViewing && (
        <MediaViewer media={media} label={`Reported ${media.mediaType}`} onClose={() => setIsViewing(false)} />
      )}
    </Row>
  );
}

export function ReportCard({ report, now }: { report: OpenReport; now: Date }): ReactElement {
  const styles = useStyles();
  const { requestConfirmation, showError } = useFeedback();
  const [decideReport, { isLoading }] = useDecideReportMutation();
  const { reportedUser } = report;
  const { tag, content } = WORDING_BY_TARGET_TYPE[report.targetType];

  async function submitDecision(status: ReportDecision, confirmation?: Confirmation): Promise<void> {
    if (confirmation && !(await requestConfirmation({ ...confirmation, isDestructive: true }))) return;
    await decideReport({ id: report.id, body: { status } }).unwrap().catch(showError);
  }

  const removal = { title: `Remove ${content}?`, message: "This can't be undone.", confirmLabel: 'Remove it' };
  const suspension = {
    title: `Suspend ${reportedUser.name}?`,
    message: `This removes ${content}, signs them out and hides them until an agent lifts it.`,
    confirmLabel: 'Suspend account',
  };
  const buttonProps = { isCompact: true, isDisabled: isLoading, style: styles.action };
  return (
    <Card>
      <PersonRow
        person={reportedUser}
        trailing={<Tag label={tag} tone="primary" icon="flag" />}
        onPress={() => router.push(`/agent/users/${reportedUser.id}`)}
      />
      <ReportedContent report={report} />
      <AppText variant="secondary">
        {joinFacts(`“${report.reason}”`, report.reporterName, formatElapsedTime(report.createdAt, now))}
      </AppText>
      <Row isWrapping>
        <Button label="Dismiss" variant="neutral" {...buttonProps} onPress={() => submitDecision('dismissed')} />
        <Button
          label="Remove"
          variant="tonal"
          {...buttonProps}
          onPress={() => submitDecision('content_removed', removal)}
        />
        <Button
          label="Suspend"
          variant="danger"
          {...buttonProps}
          onPress={() => submitDecision('user_suspended', suspension)}
        />
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { padding: SPACING.md, borderRadius: RADII.tile, backgroundColor: colors.background },
  thumbnail: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.small,
    backgroundColor: colors.skeleton,
  },
  action: { flexGrow: 1, paddingHorizontal: SPACING.sm },
}));
