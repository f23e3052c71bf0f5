import type { PropsWithChildren } from 'react';
import { BadgesProvider } from '../components/badges/BadgesProvider';
import { MatchesProvider } from '../components/matches/MatchesProvider';
import { MessagesProvider } from '../components/messages/MessagesProvider';
import { NotificationsProvider } from '../components/notifications/NotificationsProvider';
import { ComposerProvider } from '../components/posts/ComposerProvider';
import { RecordingProvider } from '../components/recording/RecordingProvider';
import { BookingsProvider } from '../components/venues/BookingsProvider';
import { WatchProvider } from '../components/watch/WatchProvider';

/** State and background work that outlive a screen, for as long as the account is signed in. */
export function FeatureProviders({ children }: PropsWithChildren) {
  return (
    <NotificationsProvider>
      <RecordingProvider>
        <MatchesProvider>
          <BookingsProvider>
            <WatchProvider>
              <MessagesProvider>
                <ComposerProvider>
                  <BadgesProvider>{children}</BadgesProvider>
                </ComposerProvider>
              </MessagesProvider>
            </WatchProvider>
          </BookingsProvider>
        </MatchesProvider>
      </RecordingProvider>
    </NotificationsProvider>
  );
}
