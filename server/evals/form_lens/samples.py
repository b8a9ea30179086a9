"""The photos of the evaluation, and their cached recognition."""

import hashlib
import inspect
import itertools
import tempfile
import threading
import zlib
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import pypdfium2
from PIL import Image

from evals.form_lens.photo_simulation import PIXELS_PER_POINT, CameraView, Condition, choose_camera_view, simulate_photo
from evals.form_lens.recognition import recognize_photo
from evals.form_lens.year_alteration import shift_printed_years
from pasapas.recognized_text import RecognizedPage
from tools.tesseract import recognize_lines

FORM_CODES_BY_FILE_NAME = {
    "cerfa-10330-30-2042.pdf": "2042",
    "cerfa-10842-07-attestation-loyer.pdf": "caf_rent_certificate",
    "cerfa-11222-28-2042-c-pro.pdf": "2042_c_pro",
    "cerfa-11226-28-2047.pdf": "2047",
    "cerfa-11916-13-3916.pdf": "3916",
    "cerfa-12485-03-s3704.pdf": "s3704",
    "cerfa-13750-07-immatriculation.pdf": "13750",
    "cerfa-13750-07-immatriculation-widgets.pdf": "13750",
    "cerfa-14571-05-visa-long-sejour.pdf": "long_stay_visa",
    "dgfip-1993-part-d-sd-quitus-fiscal.pdf": "quitus_fiscal",
}
"""Any other PDF is a form that must not match."""
YEARLY_FORM_CODES = {"2042", "2042_c_pro", "2047"}

CACHE_DIRECTORY = Path(tempfile.gettempdir()) / "pasapas-form-lens"
CACHE_DEPENDENCIES = (simulate_photo, shift_printed_years, recognize_photo, recognize_lines)
"""An edit to the module of any of these functions invalidates the cache."""

# PDFium is not thread-safe.
_PDFIUM_LOCK = threading.Lock()


@dataclass(frozen=True)
class Sample:
    pdf_path: Path
    page_number: int
    page_size: tuple[float, float]
    condition: Condition
    seed: int
    year_offset: int = 0

    @property
    def form_code(self) -> str | None:
        return FORM_CODES_BY_FILE_NAME.get(self.pdf_path.name)

    @property
    def name(self) -> str:
        return f"{self.pdf_path.stem}-p{self.page_number}-{self.condition}-year{self.year_offset:+}-seed{self.seed}"


def list_samples(pdf_directory: Path, seed: int) -> list[Sample]:
    """Photograph each page under each condition, and each tax form page as last year's and next year's edition."""
    samples = []
    conditions = itertools.cycle(Condition)
    for pdf_path in sorted(pdf_directory.glob("*.pdf")):
        with pypdfium2.PdfDocument(pdf_path) as document:
            page_sizes = [document.get_page_size(index) for index in range(len(document))]
        year_offsets = (-1, 1) if FORM_CODES_BY_FILE_NAME.get(pdf_path.name) in YEARLY_FORM_CODES else ()
        for page_number, page_size in enumerate(page_sizes, start=1):
            variants = [(condition, 0) for condition in Condition]
            variants += [(next(conditions), year_offset) for year_offset in year_offsets]
            for condition, year_offset in variants:
                samples.append(Sample(pdf_path, page_number, page_size, condition, seed, year_offset))
    return samples


def recognize_sample(sample: Sample) -> tuple[RecognizedPage, CameraView]:
    random = np.random.default_rng(zlib.crc32(sample.name.encode()))
    view = choose_camera_view(sample.page_size, sample.condition, random)
    cache_path = get_cache_path(sample)
    if not cache_path.exists():
        photo = simulate_photo(_render_page(sample), view, sample.condition, random)
        page = recognize_photo(photo, is_sideways=sample.condition is Condition.SIDEWAYS)
        cache_path.parent.mkdir(parents=True, exist_ok=True)
        cache_path.write_bytes(page.model_dump_json().encode())
    return RecognizedPage.model_validate_json(cache_path.read_bytes()), view


def get_cache_path(sample: Sample) -> Path:
    source = b"".join(Path(inspect.getfile(function)).read_bytes() for function in CACHE_DEPENDENCIES)
    return CACHE_DIRECTORY / hashlib.sha256(source).hexdigest()[:12] / f"{sample.name}.json"


def _render_page(sample: Sample) -> Image.Image:
    with _PDFIUM_LOCK, pypdfium2.PdfDocument(sample.pdf_path) as document:
        page = document[sample.page_number - 1]
        image: Image.Image = page.render(scale=PIXELS_PER_POINT).to_pil().convert("L")
        if sample.year_offset:
            shift_printed_years(image, page, sample.year_offset)
    return image
