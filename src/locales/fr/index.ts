import backup from './backup.json'
import common from './common.json'
import logging from './logging.json'
import plan from './plan.json'
import progress from './progress.json'
import prompts from './prompts.json'
import setup from './setup.json'
import sos from './sos.json'
import today from './today.json'
import triggers from './triggers.json'
import widget from './widget.json'

export const fr = { ...backup, ...common, ...logging, ...plan, ...progress, ...prompts, ...setup, ...sos, ...today, ...triggers, ...widget }
