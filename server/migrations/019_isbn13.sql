-- Up Migration
-- Imports used to keep an ISBN-10 as it was, padded with zeros, and it never matched the EAN on the book.
with short_codes as (
    select barcode,
           sum(digit * (15 - place)) % 11 = 0 as passes_as_isbn,
           barcode like '000000%' and sum(digit * (1 + 2 * (place % 2))) % 10 = 0 as is_ean_8,
           -- 38 is what the prefix 978 adds to an EAN's sum.
           (10 - (38 + sum(digit * (1 + 2 * (place % 2))) filter (where place < 14)) % 10) % 10 as check_digit
    from (select distinct barcode from comp_sales where barcode ~ '^0{4,6}[1-9]\d+$') codes,
         generate_series(5, 14) place,
         lateral (select ascii(substr(barcode, place, 1)) - ascii('0') as digit) digits
    group by barcode
)
update comp_sales
set barcode = '0978' || substr(comp_sales.barcode, 5, 9) || check_digit
from short_codes
where comp_sales.barcode = short_codes.barcode and passes_as_isbn and not is_ean_8;
