// The public routes that describe the service area.
import { Controller, Get, Query } from '@nestjs/common';
import { Clock } from '../common/clock.js';
import { RequestLanguage, type Language } from '../common/language.js';
import { Public } from '../common/public.decorator.js';
import { RateLimit } from '../common/rate-limit.js';
import { ResponseSchema } from '../common/response-schema.decorator.js';
import {
  legalQuerySchema,
  legalTextsSchema,
  serviceAreaSchema,
  type LegalQuery,
  type LegalTexts,
  type ServiceArea,
} from './area.dto.js';
import { AreaService } from './area.service.js';

@Controller()
@RateLimit('public')
export class AreaController {
  constructor(
    private readonly areaService: AreaService,
    private readonly clock: Clock
  ) {}

  @Get('area')
  @Public()
  @ResponseSchema(serviceAreaSchema)
  getArea(): ServiceArea {
    return this.areaService.describeArea(this.clock.now());
  }

  @Get('legal')
  @Public()
  @ResponseSchema(legalTextsSchema)
  getLegalTexts(
    @Query({ schema: legalQuerySchema }) query: LegalQuery,
    @RequestLanguage() requestLanguage: Language
  ): LegalTexts {
    return this.areaService.getLegalTexts(query.language ?? requestLanguage);
  }
}
