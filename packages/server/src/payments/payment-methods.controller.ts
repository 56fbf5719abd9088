// The routes for a rider's cards.
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Post,
  Put,
} from '@nestjs/common';
import {
  type AuthenticatedSession,
  CurrentSession,
} from '../common/current-session.decorator.js';
import { IdParam } from '../common/id-param.decorator.js';
import { RateLimit } from '../common/rate-limit.js';
import {
  NoContent,
  ResponseSchema,
} from '../common/response-schema.decorator.js';
import {
  type CreatePaymentMethodRequest,
  createPaymentMethodSchema,
  type PaymentMethod,
  paymentMethodSchema,
} from './payment-methods.dto.js';
import { PaymentMethodsService } from './payment-methods.service.js';

@Controller('payment-methods')
@RateLimit('user')
export class PaymentMethodsController {
  constructor(private readonly service: PaymentMethodsService) {}

  @Get()
  @ResponseSchema(paymentMethodSchema, { isArray: true })
  listPaymentMethods(
    @CurrentSession() { userId }: AuthenticatedSession
  ): Promise<PaymentMethod[]> {
    return this.service.listPaymentMethods(userId);
  }

  @Post()
  @ResponseSchema(paymentMethodSchema, { status: HttpStatus.CREATED })
  addPaymentMethod(
    @CurrentSession() { userId }: AuthenticatedSession,
    @Body({ schema: createPaymentMethodSchema })
    request: CreatePaymentMethodRequest
  ): Promise<PaymentMethod> {
    return this.service.addPaymentMethod(userId, request);
  }

  @Put(':id/default')
  @NoContent()
  setDefaultPaymentMethod(
    @CurrentSession() { userId }: AuthenticatedSession,
    @IdParam() id: string
  ): Promise<void> {
    return this.service.setDefaultPaymentMethod(userId, id);
  }

  @Delete(':id')
  @NoContent()
  removePaymentMethod(
    @CurrentSession() { userId }: AuthenticatedSession,
    @IdParam() id: string
  ): Promise<void> {
    return this.service.removePaymentMethod(userId, id);
  }
}
