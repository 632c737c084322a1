import { useEffect, useState } from 'react';
import { Cancelled, createPace } from '../pace';
import { useServices } from '../services';
import { useLogbook } from '../useLogbook';
import { surveyScope, type ExportScope, type Survey } from './survey';

/** What the scope holds, or null while that is being counted. Keep the scope in state. */
export function useSurvey(scope: ExportScope): Survey | null {
  const { logbook, faults } = useServices();
  const revision = useLogbook((latest) => latest.revision());
  const [counted, setCounted] = useState<{ scope: ExportScope; survey: Survey }>();

  useEffect(() => {
    const counting = new AbortController();
    surveyScope(logbook, scope, createPace(counting.signal)).then(
      (survey) => setCounted({ scope, survey }),
      (error) => error instanceof Cancelled || faults.report(error, 'storage'),
    );
    return () => counting.abort();
  }, [logbook, faults, scope, revision]);

  return counted?.scope === scope ? counted.survey : null;
}
