-- Up Migration

CREATE EXTENSION IF NOT EXISTS unaccent;
CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Text without case or accents. Naming the dictionary makes it fit for an index.
CREATE FUNCTION fold(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS
  $$ SELECT lower(public.unaccent('public.unaccent', normalize($1))) $$;

-- A LIKE pattern for folded text that holds these words, in this order.
CREATE FUNCTION containing(text) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT '%' || regexp_replace(
    regexp_replace(public.fold($1), '[\\%_]', '\\\&', 'g'), '\s+', '%', 'g') || '%'
$$;

CREATE FUNCTION lower_each(text[]) RETURNS text[] LANGUAGE sql IMMUTABLE AS
  $$ SELECT array_agg(lower(code)) FROM unnest($1) code $$;

CREATE TABLE items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  sku text NOT NULL CHECK (sku <> ''),
  barcode text CHECK (barcode <> ''),
  on_hand numeric NOT NULL DEFAULT 0 CHECK (on_hand >= 0),
  unit text NOT NULL CHECK (unit <> ''),
  min_level numeric NOT NULL CHECK (min_level >= 0),
  stock_changed_at timestamptz NOT NULL DEFAULT now(),
  search_text text NOT NULL GENERATED ALWAYS AS
    (fold(name || ' ' || sku || ' ' || coalesce(barcode, ''))) STORED,
  CONSTRAINT items_countable CHECK (on_hand < 1e9)
);
CREATE UNIQUE INDEX items_sku ON items (lower(sku));
-- UPC-A, EAN-13 and GTIN-14 are one number with more or fewer leading zeros.
CREATE UNIQUE INDEX items_barcode ON items ((CASE
  WHEN barcode ~ '^(\d{8}|\d{12,14})$' THEN lpad(barcode, 14, '0')
  ELSE lower(barcode) END));
CREATE INDEX ON items (lower(barcode));
CREATE INDEX ON items (search_text, id);
CREATE INDEX ON items USING gin (search_text gin_trgm_ops);
CREATE INDEX ON items (stock_changed_at);
CREATE INDEX ON items ((on_hand / min_level), id) WHERE on_hand < min_level;

CREATE TABLE lots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL CHECK (code <> ''),
  item_id uuid NOT NULL REFERENCES items,
  batch_id uuid CONSTRAINT known_batch REFERENCES batches,
  quantity numeric NOT NULL DEFAULT 0 CHECK (quantity >= 0),
  best_before date,
  location text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  search_text text NOT NULL,
  UNIQUE (id, item_id)
);
CREATE UNIQUE INDEX lots_code ON lots (lower(code));
CREATE INDEX ON lots (created_at, id);
CREATE INDEX ON lots (item_id, (quantity = 0), coalesce(best_before, 'infinity'), id);
CREATE INDEX ON lots (batch_id);
CREATE INDEX ON lots USING gin (search_text gin_trgm_ops);

-- A lot is also found by its product's name, and one index can only cover one table.
CREATE FUNCTION describe_lot() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  SELECT fold(name || ' ' || NEW.code || ' ' || NEW.location) INTO NEW.search_text
  FROM items WHERE id = NEW.item_id;
  RETURN NEW;
END $$;
CREATE TRIGGER describe_lot BEFORE INSERT OR UPDATE OF code, location ON lots
  FOR EACH ROW EXECUTE FUNCTION describe_lot();

CREATE FUNCTION describe_lots_again() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE lots SET location = location WHERE item_id = NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER describe_lots_again AFTER UPDATE OF name ON items
  FOR EACH ROW WHEN (OLD.name <> NEW.name) EXECUTE FUNCTION describe_lots_again();

CREATE FUNCTION check_lots_within_stock() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE item uuid := to_jsonb(NEW) ->> TG_ARGV[0];
BEGIN
  IF (SELECT sum(quantity) FROM lots WHERE item_id = item)
     > (SELECT on_hand FROM items WHERE id = item) THEN
    RAISE check_violation USING MESSAGE = 'lots hold more than their item has on hand';
  END IF;
  RETURN NULL;
END $$;
CREATE CONSTRAINT TRIGGER lots_within_stock AFTER INSERT OR UPDATE OF quantity ON lots
  INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.quantity > 0)
  EXECUTE FUNCTION check_lots_within_stock('item_id');
CREATE CONSTRAINT TRIGGER lots_within_stock AFTER UPDATE OF on_hand ON items
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION check_lots_within_stock('id');

CREATE TABLE kegs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  code text NOT NULL CHECK (code <> ''),
  size_l numeric NOT NULL CHECK (size_l > 0),
  state text NOT NULL CHECK (state IN ('empty', 'filled', 'at_customer', 'cleaning')),
  lot_id uuid REFERENCES lots,
  CONSTRAINT kegs_need_lot CHECK (state <> 'filled' OR lot_id IS NOT NULL),
  CHECK (state IN ('filled', 'at_customer') OR lot_id IS NULL)
);
CREATE UNIQUE INDEX kegs_code ON kegs (lower(code));
CREATE INDEX ON kegs (lot_id);

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  customer_label text NOT NULL CHECK (customer_label <> ''),
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'picked', 'delivered', 'cancelled')),
  due_date date NOT NULL,
  -- Unfinished orders list first, soonest due on top; then the rest, newest on top.
  list_position integer NOT NULL GENERATED ALWAYS AS (CASE
    WHEN status IN ('open', 'picked') THEN due_date - DATE '9999-12-31'
    ELSE DATE '9999-12-31' - due_date END) STORED
);
CREATE INDEX ON orders (list_position, id);
CREATE INDEX ON orders (status, list_position, id);
CREATE INDEX ON orders (due_date, id) WHERE status IN ('open', 'picked');

CREATE TABLE order_lines (
  order_id uuid NOT NULL REFERENCES orders,
  item_id uuid NOT NULL REFERENCES items,
  qty numeric NOT NULL CHECK (qty > 0),
  PRIMARY KEY (order_id, item_id)
);

CREATE TABLE stock_movements (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  item_id uuid NOT NULL REFERENCES items,
  lot_id uuid,
  delta numeric NOT NULL CHECK (delta <> 0),
  reason text NOT NULL CHECK (reason <> ''),
  user_id uuid NOT NULL REFERENCES users,
  moved_at timestamptz NOT NULL DEFAULT now(),
  FOREIGN KEY (lot_id, item_id) REFERENCES lots (id, item_id)
);
CREATE INDEX ON stock_movements (item_id, id);
CREATE INDEX ON stock_movements (lot_id, id);

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% cannot be changed', TG_TABLE_NAME;
END $$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON stock_movements
  EXECUTE FUNCTION refuse_change();
