import type { ReactNode } from 'react'
import { Intro } from '@/components/ui/intro'
import { Page } from '@/components/ui/page'
import { TabScreen } from './tab-screen'

export function TabPage({ title, body, children }: { title: string, body?: string, children: ReactNode }): ReactNode {
  return (
    <TabScreen>
      <Page inTab>
        <Intro title={title} body={body} />
        {children}
      </Page>
    </TabScreen>
  )
}
