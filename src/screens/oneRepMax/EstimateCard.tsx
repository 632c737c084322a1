import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { describeDoubts, formatFit, NO_ESTIMATE } from './estimateWords';
import { Notice, Row, Spotlight, Tag, Txt } from '@/components/ui';
import { countOf, formatVelocity } from '@/domain/format';
import type { Exercise } from '@/domain/records';
import { shownEstimate } from '@/domain/strength/oneRepMax';
import type { Profile } from '@/state/strength/profile';
import { useSettings } from '@/state/useSettings';

interface EstimateCardProps {
  profile: Profile;
  exercise: Exercise;
}

/** The estimate and how far it can be trusted, or why there is none. */
export function EstimateCard({ profile, exercise }: EstimateCardProps): ReactElement {
  const { massUnit } = useSettings();
  const { estimate, heaviest } = profile;
  if (typeof estimate === 'string') {
    return (
      <Spotlight testID="estimate" label="No estimate" value="–" detail={NO_ESTIMATE[estimate]} />
    );
  }

  const { kg, range, line, doubts } = estimate;
  const shown = (loadKg: number): string => String(shownEstimate(loadKg, massUnit));
  const facts = [
    `R² ${formatFit(line.rSquared)}`,
    countOf(line.loadCount, 'load'),
    `At ${formatVelocity(exercise.mvtMs)} m/s`,
  ];
  return (
    <>
      <Spotlight
        testID="estimate"
        label="Estimated 1RM"
        value={shown(kg)}
        unit={massUnit}
        detail={
          range
            ? `95% range ${shown(range.lowKg)} to ${shown(range.highKg)} ${massUnit}`
            : undefined
        }
      >
        <Row gap="s" wrap>
          {facts.map((fact) => (
            <Tag key={fact} label={fact} ink="onFill" ground="onFillWash" />
          ))}
        </Row>
        {exercise.includeBodyMass && (
          <Txt type="caption" colour="onFillMuted">
            This is the external load. Body mass moves with it and is not included.
          </Txt>
        )}
      </Spotlight>
      {heaviest && doubts.length > 0 && (
        <Notice
          icon={TriangleAlert}
          title="Low confidence"
          message={describeDoubts(estimate, heaviest, massUnit)}
        />
      )}
    </>
  );
}
