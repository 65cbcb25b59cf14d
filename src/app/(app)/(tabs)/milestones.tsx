import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { MilestoneTile } from '@/components/milestones/milestone-tile'
import { TabPage } from '@/components/shell/tab-page'
import { Row } from '@/components/ui/layout'
import { MILESTONES } from '@/domain/milestones'
import { useTrackerPart } from '@/hooks/use-tracker'

export default function Milestones(): ReactNode {
  const { t } = useTranslation()
  const earned = useTrackerPart(tracker => tracker.earned)
  return (
    <TabPage
      title={t('tab.milestones')}
      body={t('milestones.count', { earned: Object.keys(earned).length, total: MILESTONES.length })}
    >
      <Row wrap style={{ alignItems: 'stretch' }}>
        {MILESTONES.map(milestone => (
          <MilestoneTile key={milestone.key} milestone={milestone} award={earned[milestone.key]} />
        ))}
      </Row>
    </TabPage>
  )
}
