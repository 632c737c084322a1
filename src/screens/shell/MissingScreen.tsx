import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Blank, Button, goBack, Page } from '@/components/ui';

/** Shown in place of a screen whose subject is gone, or for a link that leads nowhere. */
export function MissingScreen({ what = 'page' }: { what?: string }): ReactElement {
  return (
    <Page title="Not found">
      <Blank
        icon={SearchX}
        title={`This ${what} is not here`}
        message="It may have been deleted on this phone or on another one."
      >
        <Button label="Go back" onPress={goBack} />
      </Blank>
    </Page>
  );
}
