"""Imports every model module, so that `metadata` and all foreign keys are complete."""

import beatbook.attention.models
import beatbook.auth.models
import beatbook.catalogue.models
import beatbook.coaching.models
import beatbook.competitors.models
import beatbook.customers.models
import beatbook.feedback.models
import beatbook.leave.models
import beatbook.mail.models
import beatbook.media.models
import beatbook.orders.models
import beatbook.plans.models
import beatbook.price_lists.models
import beatbook.promotions.models
import beatbook.reports.models
import beatbook.sync.models
import beatbook.targets.models
import beatbook.tracking.models
import beatbook.users.models
import beatbook.visits.models  # noqa: F401
from beatbook.database import Base

metadata = Base.metadata
