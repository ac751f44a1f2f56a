import { Stack } from "expo-router";
import type { ReactNode } from "react";

import type { IconName } from "@/components/ui/icon";
import { ScreenScrollView } from "@/components/ui/screen-scroll-view";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useServices } from "@/lib/services";

interface PrivacyTopicProps {
  icon: IconName;
  title: string;
  children: string;
}

function PrivacyTopic({ icon, title, children }: PrivacyTopicProps): ReactNode {
  return (
    <Section icon={icon} title={title}>
      <Text color="secondary" className="px-4">
        {children}
      </Text>
    </Section>
  );
}

export function PrivacyScreen(): ReactNode {
  const hasCloud = useServices().cloudStore !== null;
  return (
    <>
      <Stack.Screen options={{ title: "Privacy" }} />
      <ScreenScrollView>
        <PrivacyTopic icon="lock" title="We collect nothing">
          Cuemark has no accounts, no servers of its own, no analytics and no ads.
        </PrivacyTopic>
        <PrivacyTopic icon="video_library" title="Your library">
          {hasCloud
            ? "Your titles, ratings, episode progress and settings are stored on this device and in your private iCloud storage, which we can’t read."
            : "Your titles, ratings, episode progress and settings are stored on this device. Cuemark doesn’t upload them."}
        </PrivacyTopic>
        <PrivacyTopic icon="search" title="What TMDB receives">
          To load details and artwork, Cuemark sends TMDB your search terms and the ids of titles
          and people, including the titles in your library. An import looks up its titles by name or
          id. Like any website, TMDB sees your IP address. Your ratings, watch dates and settings
          are never sent.
        </PrivacyTopic>
        <PrivacyTopic icon="play_circle" title="Trailers and offers">
          These open on other websites, which have their own privacy policies.
        </PrivacyTopic>
        {hasCloud && (
          <PrivacyTopic icon="delete" title="After you delete">
            So that your other devices learn of a deletion, iCloud keeps the id of each deleted
            title and episode and the time, even after “Delete all library data”. To erase those
            too, open the Settings app, tap your name, then iCloud, then Storage, and delete
            Cuemark’s data.
          </PrivacyTopic>
        )}
      </ScreenScrollView>
    </>
  );
}
