import { useQueryClient } from '@tanstack/react-query';
import type { TopicChoice } from '@treejobs/domain/notifications/contract';
import { type Channels, canBeEmailed, TOPICS } from '@treejobs/domain/notifications/topics';
import { StyleSheet } from 'react-native';
import { useMe } from '@/features/accounts/me';
import { useApiQuery, useWrite } from '@/platform/api';
import { useIsOffline } from '@/platform/online';
import { Column, Row } from '@/ui/layout';
import { Loaded } from '@/ui/loaded';
import { Notice } from '@/ui/notice';
import { Body, Screen } from '@/ui/screen';
import { RowGroup, Section } from '@/ui/section';
import { Switch } from '@/ui/switch';
import { Text } from '@/ui/text';
import { space, TARGET } from '@/ui/theme';
import { PushPrompt } from './push-prompt';
import { TOPIC_DETAILS } from './topics';

function TopicRow({ choice }: { choice: TopicChoice }) {
  const { topic } = choice;
  const queries = useQueryClient();
  const isOffline = useIsOffline();
  const save = useWrite(async (api, change: Partial<Channels>) => {
    const saved = await api('PATCH /notifications/settings', { body: { topic, ...change } });
    // Otherwise the switch would flick back until the refresh arrives.
    queries.setQueryData(['GET /notifications/settings', {}], saved);
  });
  const shown = { ...choice, ...(save.isPending && save.variables) };
  const switchFor = (channel: keyof Channels) => (
    <Switch
      label={`${TOPICS[topic]} by ${channel}`}
      isOn={shown[channel]}
      disabled={isOffline}
      onPress={() => save.mutate({ [channel]: !shown[channel] })}
    />
  );
  return (
    <Column gap="sm" style={{ paddingVertical: space.md }}>
      <Row gap="md">
        <Column grow>
          <Text variant="strong">{TOPICS[topic]}</Text>
          <Text variant="detail">{TOPIC_DETAILS[topic].covers}</Text>
        </Column>
        {switchFor('push')}
        {canBeEmailed(topic) ? switchFor('email') : <Column style={styles.channel} />}
      </Row>
      {save.error && <Notice tone="bad" title="Not saved" message={save.error.message} />}
    </Column>
  );
}

export function NotificationSettingsScreen() {
  const query = useApiQuery('GET /notifications/settings', {}, { isSaved: true });
  const { email, business } = useMe();
  return (
    <Screen title="Notification settings" parent="/notifications">
      <Body onRefresh={query.refetch}>
        <PushPrompt />
        <Loaded query={query}>
          {({ topics }) => (
            <Section title="What you get">
              <RowGroup>
                <Row aria-hidden gap="md" style={styles.headings}>
                  {['Push', 'Email'].map((channel) => (
                    <Text
                      key={channel}
                      variant="label"
                      colour="inkSoft"
                      style={styles.channel}
                      maxFontSizeMultiplier={1.2}
                    >
                      {channel}
                    </Text>
                  ))}
                </Row>
                {topics
                  .filter(({ topic }) => topic !== 'applicants' || business)
                  .map((choice) => (
                    <TopicRow key={choice.topic} choice={choice} />
                  ))}
              </RowGroup>
              <Text variant="detail">
                {`Emails go to ${email} only when push can't reach you. Expiry reminders come both ways. Whatever you turn off here still shows in the app.`}
              </Text>
            </Section>
          )}
        </Loaded>
      </Body>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headings: { justifyContent: 'flex-end', paddingVertical: space.sm },
  channel: { width: TARGET, textAlign: 'center' },
});
