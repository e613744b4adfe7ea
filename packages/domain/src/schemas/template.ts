import { type } from 'arktype';
import type { Template as TemplateData } from '../records/template';
import { Name } from './values';

export const Template = type({ name: Name, kind: "'whiteLabel' | 'house' | 'form'" }).as<TemplateData>();
