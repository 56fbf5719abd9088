// The supported languages, and the choice among them by Accept-Language.
import { createParamDecorator } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

export const languageSchema = z.enum(['de', 'en']).meta({ id: 'Language' });

export type Language = z.infer<typeof languageSchema>;

export const DEFAULT_LANGUAGE: Language = 'de';

export function selectLanguage(acceptLanguage = ''): Language {
  let selected = { language: DEFAULT_LANGUAGE, weight: 0 };
  for (const range of acceptLanguage.toLowerCase().split(',')) {
    const [tag = '', quality = '1'] = range.split(/;\s*q=/);
    const language = languageSchema.options.find(
      option => option === tag.trim().split('-')[0]
    );
    const weight = Number(quality);
    if (language && weight > selected.weight) {
      selected = { language, weight };
    }
  }
  return selected.language;
}

export const RequestLanguage = createParamDecorator(
  (_data: unknown, context): Language => {
    const { headers } = context.switchToHttp().getRequest<FastifyRequest>();
    return selectLanguage(headers['accept-language']);
  }
);
